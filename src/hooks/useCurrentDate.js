import { toCalendarDate } from '../utils/calendarDate';
import { useWallet } from './useWallet';

/** Today in Sydney, as the server reports it. The phone's date applies until the wallet loads. */
export function useCurrentDate() {
  return useWallet().data?.currentDate ?? toCalendarDate(new Date());
}
