export const apiAddress: string | undefined = window.location.origin;
