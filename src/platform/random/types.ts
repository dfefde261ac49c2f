/** A version 4 UUID from the platform's cryptographic generator. */
export type RandomUuid = () => string;
