import { writeCopy } from './graph/writeCopy';
import { kokoroRewriting } from './kokoro/kokoroEngine';
import { rewriteKokoro } from './kokoro/rewriteKokoro';
import { piperRewriting } from './piper/piperEngine';
import { rewritePiper } from './piper/rewritePiper';

const [engine, path = ''] = process.argv.slice(2);

// The pipe ends when the parent does.
process.stdin.on('end', () => process.exit(1)).resume();

try {
  if (engine === 'piper') await writeCopy(path, rewritePiper, piperRewriting.trial);
  else await writeCopy(path, rewriteKokoro, kokoroRewriting.trial);
  process.exit(0);
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
