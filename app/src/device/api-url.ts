import Constants from 'expo-constants';
import { z } from 'zod';

const apiUrlSchema = z.url({
  protocol: /^https$/,
  error: 'API_URL must be set to an HTTPS URL when the app is built',
});

export function readApiUrl(): string {
  return apiUrlSchema.parse(Constants.expoConfig?.extra?.apiUrl).replace(/\/$/, '');
}
