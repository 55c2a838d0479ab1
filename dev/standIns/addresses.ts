export const SIGN_IN_PATH = '/dev/google';
export const SIGN_IN_CLIENT_ID = 'earmark-local';
export const CHECKOUT_PATH = '/dev/checkout';
export const MANAGE_PATH = '/dev/manage';
