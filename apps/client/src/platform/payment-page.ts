/** The stores' rules allow no purchase but their own, and no pointer to one. */
export const openPaymentPage: ((url: string) => void) | null = null;
