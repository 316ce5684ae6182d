/** The ConfirmDialog props that every question about unsaved input shares. */
export const DISCARD_PROMPT = {
  icon: 'pencil-off-outline',
  cancelLabel: 'Keep Editing',
  confirmLabel: 'Discard',
};
