/**
 * Where it is now about noon on UTC's date. A test that moves a lesson's clock runs here, since a lesson that
 * passes midnight is asked about. These zones' names have the opposite sign to their offsets.
 */
const hoursPastNoon = new Date().getUTCHours() - 12;
export const MIDDAY_ZONE = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;
