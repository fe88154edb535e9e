/** A browser has no address book, so there the contact is `downloaded` as a vCard. */
export type ContactOutcome = 'added' | 'downloaded' | 'denied';
