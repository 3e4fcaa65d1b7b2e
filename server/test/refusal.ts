/** What a refused call matches. */
export const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
