/** Android's date dialog. The next one to open answers with `datePicker.choice`. */
export const datePicker = { choice: new Date() };

export const RNCDatePicker = {
  open: async () => ({ action: 'dateSetAction', timestamp: datePicker.choice.getTime(), utcOffset: 0 }),
  dismiss: async () => true,
};
