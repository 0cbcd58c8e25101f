/** Stores a resolved `event`. Fields other than the columns go into `payloadJson`. */
export function insertRideEvent({ database, clock }, event) {
  const { userId, rideId, eventId, type, timestamp, claimedAt = timestamp, ...payload } = event;
  database.run(
    `INSERT INTO ride_events
       (userId, rideId, eventId, type, timestamp, claimedAt, receivedAt, payloadJson)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    userId,
    rideId,
    eventId,
    type,
    timestamp,
    claimedAt,
    clock.now(),
    JSON.stringify(payload)
  );
}

export function listRideEvents({ database }, { userId, rideId }) {
  return database
    .all(
      `SELECT rideId, eventId, type, timestamp, receivedAt, payloadJson FROM ride_events
       WHERE rideId = ? AND userId = ?`,
      rideId,
      userId
    )
    .map(({ payloadJson, ...columns }) => ({ ...columns, ...JSON.parse(payloadJson) }));
}
