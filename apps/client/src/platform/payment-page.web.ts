export const openPaymentPage: ((url: string) => void) | null = (url) => location.assign(url);
