/** Over all the fields of one account. */
export const MAX_TOTAL_AREA_HA = 20_000;
