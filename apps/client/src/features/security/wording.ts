export const OTHER_DEVICES = 'Your other devices will have to sign in again.';
export const BEFORE_SETUP = `Have an app such as Google Authenticator or Microsoft Authenticator ready on your phone. Each sign-in will then also ask for its code. ${OTHER_DEVICES}`;
