/** Lets the screen draw, and take a press, in the middle of long work. */
export const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
