// The day on which a country's calendars start the week. A phone's engine cannot tell.
import {WEEKDAYS} from '../../domain/calendar/calendar.js';

export const usualWeekStart = country => {
  const locale = new Intl.Locale('und', {region: country ?? '001'});
  return WEEKDAYS[(locale.getWeekInfo?.() ?? locale.weekInfo).firstDay % 7];
};
