export const productName = { en: 'Farm Monitoring', tr: 'Tarla Takip' } as const;
