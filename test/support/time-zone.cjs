const NOON = 12;

/**
 * A time zone with no summer time, in which it is now about noon. Streaks, attendance and missions
 * go by the day, so a test that met midnight would fail.
 */
exports.zoneAtNoon = () => {
  const hoursWest = new Date().getUTCHours() - NOON;
  return hoursWest < 0 ? `Etc/GMT${hoursWest}` : `Etc/GMT+${hoursWest}`;
};
