import type { Article } from '@earmark/contract';
import { useState, type ReactNode } from 'react';
import { siteNameOf } from '../../utils/siteName';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { OptionRow } from '../OptionRow';
import { styles } from './ArticleMenu.styles';
import { choicesFor } from './choicesFor';

interface ArticleMenuProps {
  article: Article;
  visible: boolean;
  onClose: () => void;
}

function Choices({ article, onClose }: Omit<ArticleMenuProps, 'visible'>): ReactNode {
  // Fixed while the sheet is up, so that no choice moves or turns into its opposite under a finger.
  const [choices] = useState(() => choicesFor(article));
  return choices.map(({ act, ...row }) => (
    <OptionRow
      key={row.title}
      kind="action"
      {...row}
      onPress={() => {
        onClose();
        act();
      }}
    />
  ));
}

export function ArticleMenu({ article, visible, onClose }: ArticleMenuProps): ReactNode {
  return (
    <BottomSheet rows visible={visible} onClose={onClose} title={siteNameOf(article)}>
      <AppText variant="rowTitle" language={article.language} numberOfLines={3} style={styles.title}>
        {article.title}
      </AppText>
      <Choices key={article.id} article={article} onClose={onClose} />
    </BottomSheet>
  );
}
