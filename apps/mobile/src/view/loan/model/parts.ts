export const INSTALMENT_PARTS = ['principal', 'interest', 'kkdf', 'bsmv'] as const;
