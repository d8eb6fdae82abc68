import { useFormats } from '../../i18n/use-formats';

const METERS_PER_KILOMETER = 1000;

export function useDistanceFormat() {
  const { formatNumber } = useFormats();

  return (distanceM: number) => {
    // Rounded up, so that "0 m" is shown only inside a zone.
    const wholeMeters = Math.ceil(distanceM);
    return wholeMeters < METERS_PER_KILOMETER
      ? `${wholeMeters} m`
      : `${formatNumber(distanceM / METERS_PER_KILOMETER, 1)} km`;
  };
}
