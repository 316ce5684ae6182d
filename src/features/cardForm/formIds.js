/** The three screens that show the card form. */
export const FormId = { Add: 'add', Edit: 'edit', Bulk: 'bulk' };
