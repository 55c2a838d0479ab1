@import '@fontsource/dm-sans/latin-400.css';
@import '@fontsource/dm-sans/latin-600.css';
@import '@fontsource/newsreader/latin-500.css';

:root {
  color-scheme: light dark;
  --paper: light-dark(#fbf7ef, #181410);
  --paperInset: light-dark(#f2ebdd, #2f2820);
  --ink: light-dark(#231c14, #f3ebdd);
  --inkSoft: light-dark(#574d40, #c6baa7);
  --inkInverse: light-dark(#fffaf1, #1d150c);
  --accent: light-dark(#9a4a1b, #e8a468);
  --accentWash: light-dark(#f8e5cf, #3f2b19);
  --positive: light-dark(#3d6633, #9cc288);
  --positiveWash: light-dark(#e4edd8, #24301d);
  --caution: light-dark(#77560a, #e3c26e);
  --cautionWash: light-dark(#f9ecc4, #382e13);
  --critical: light-dark(#a82f2b, #f2948a);
  --criticalWash: light-dark(#fae2dc, #42211d);
  --outline: light-dark(#877a67, #8d806d);
  --hairline: light-dark(#e5dcca, #3a3228);
  --sans: 'DM Sans', system-ui, sans-serif;
  --serif: Newsreader, Georgia, serif;
}
