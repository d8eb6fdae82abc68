export const weatherCredit = {
  en: 'Weather data by Open-Meteo (CC BY 4.0)',
  tr: 'Hava verileri: Open-Meteo (CC BY 4.0)',
} as const;
