export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, huge: 48 } as const;

export const radii = { small: 6, control: 10, card: 16, sheet: 24, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 48;

/** On tablets and desktops the app is a centred column of this width. */
export const COLUMN_WIDTH = 640;
