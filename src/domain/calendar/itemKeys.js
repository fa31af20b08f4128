// An item key names what an event stands for within its production: a shoot day, or the kit prep before one.

export const getDayItemKey = (dayId) => `day:${dayId}`;
export const getKitItemKey = (firstShootDayId) => `kit:${firstShootDayId}`;
export const isDayItemKey = (itemKey) => itemKey.startsWith('day:');
