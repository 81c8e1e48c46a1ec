/** The device is west of UTC and the organization east of it, which exposes date conversions. */
module.exports = function setTimezone() {
  process.env.TZ = 'America/Bogota';
};
