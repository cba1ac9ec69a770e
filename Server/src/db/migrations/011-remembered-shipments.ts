/**
 * A request that is sent again gets its first reply, and a device takes no shipment that lacks a field.
 * Replies are edited as text, because PostgreSQL's JSON operators fail on one that holds a null character.
 */
export const rememberedShipments = `
update idempotency_keys set reply = ('{"numbersFromTags":[],' || substr(reply::text, 2))::json
where reply::text like '{"id":%"coverPhotoIds":%' and reply::text not like '%"numbersFromTags":%';
`;
