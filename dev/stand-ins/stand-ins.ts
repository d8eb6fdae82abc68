import type { Clock } from '@farm/core/calendar/clock';

import type { Environment } from '../environment';
import type { MessageListener } from './caught-message';
import type { ImagerySource } from './imagery/imagery-source';
import { startImageryStandIn } from './imagery/imagery-stand-in';
import { startMailStandIn } from './mail/mail-stand-in';
import { startPushStandIn } from './push/push-stand-in';
import { startSmsStandIn } from './sms/sms-stand-in';
import { startSoilStandIn } from './soil/soil-stand-in';
import { startWeatherStandIn } from './weather/weather-stand-in';

export interface StandInData {
  imagerySource: ImagerySource;
  /** A recorded site, whose weather replaces the simulated one. */
  siteDirectory?: string;
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

export async function startStandIns(
  { imagerySource, siteDirectory }: StandInData,
  clock: Clock,
  onMessage: MessageListener,
) {
  return {
    mail: await startMailStandIn(onMessage),
    sms: await startSmsStandIn(onMessage),
    push: await startPushStandIn(onMessage),
    imagery: await startImageryStandIn({ clock, source: imagerySource }),
    weather: await startWeatherStandIn({ clock, siteDirectory }),
    soil: await startSoilStandIn(),
  };
}

/** The server settings that point every provider at its stand-in. */
export function getStandInEnvironment(standIns: StandIns): Environment {
  return {
    SMTP_URL: standIns.mail.url,
    MAIL_FROM: 'Farm Monitoring Loan <no-reply@bank.example>',
    KANNEL_URL: standIns.sms.url,
    KANNEL_USERNAME: standIns.sms.username,
    KANNEL_PASSWORD: standIns.sms.password,
    SMS_SENDER: 'FARM',
    EXPO_PUSH_URL: standIns.push.url,
    EXPO_ACCESS_TOKEN: standIns.push.accessToken,
    MAP_STYLE_URL: standIns.imagery.mapStyleUrl,
    STAC_URL: standIns.imagery.stacUrl,
    WEATHER_FORECAST_URL: standIns.weather.url,
    WEATHER_ARCHIVE_URL: standIns.weather.url,
    WEATHER_CREDIT_URL: 'https://open-meteo.com/',
    SOIL_WCS_URL: `${standIns.soil.url}/mapserv`,
  };
}

export async function stopStandIns(standIns: StandIns): Promise<void> {
  await Promise.all(Object.values(standIns).map((standIn) => standIn.stop()));
}
