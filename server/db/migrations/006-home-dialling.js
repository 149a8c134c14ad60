// A number outside North America is also searched as it is dialled at home, with its 0.
import {sql} from 'kysely';

const COUNTRY_CODE =
  /^\+(?:7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

export const homeDialling = async db => {
  const customers = await db
    .selectFrom('customers')
    .select(['businessId', 'id', 'phoneE164'])
    .where('phoneE164', 'not like', '+1%')
    .execute();
  for (const {businessId, id, phoneE164} of customers) {
    const added = phoneE164.replace(COUNTRY_CODE, '\n0');
    await db
      .updateTable('customers')
      .set({
        searchText: sql`"searchText" || ${added}`,
        technicianText: sql`"technicianText" || ${added}`,
      })
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .execute();
  }
};
