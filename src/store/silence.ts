import { create } from 'zustand';

/** Whether a reminder is waiting that the system will not show. */
export const useIsSilenced = create<boolean>(() => false);
