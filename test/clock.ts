/** The decimal year 2027.5, for which NOAA publishes test values of the magnetic model. */
export const MID_2027 = new Date('2027-07-02T12:00:00Z');
