import { type ReactNode, useState } from 'react';
import { explainFailure } from '../../api';
import { Dialog, OptionRow, type IconName } from '../../components';
import { showToast } from '../../stores';

interface AskFirstRowProps {
  icon: IconName;
  /** Names the row and the button that confirms. */
  title: string;
  consequence: string;
  /** For what cannot be had back. */
  destructive?: boolean;
  action: () => Promise<void>;
}

/** A row whose action waits for confirmation. The question stays open if the action fails. */
export function AskFirstRow({ icon, title, consequence, destructive, action }: AskFirstRowProps): ReactNode {
  const [stage, setStage] = useState<'idle' | 'asking' | 'working'>('idle');
  const close = (): void => setStage('idle');

  function confirm(): void {
    setStage('working');
    action().then(close, (error: unknown) => {
      setStage((current) => (current === 'working' ? 'asking' : current));
      showToast(explainFailure(error));
    });
  }

  return (
    <>
      <OptionRow
        icon={icon}
        title={title}
        kind={destructive ? 'destructive' : 'action'}
        onPress={() => setStage('asking')}
      />
      <Dialog
        visible={stage !== 'idle'}
        onClose={close}
        icon={icon}
        tone={destructive ? 'critical' : 'accent'}
        title={`${title}?`}
        message={consequence}
        actions={[
          { label: title, variant: destructive ? 'danger' : 'filled', busy: stage === 'working', onPress: confirm },
          { label: 'Cancel', variant: 'outlined', disabled: stage === 'working', onPress: close },
        ]}
      />
    </>
  );
}
