export type BookingParamList = {
  ResourceDay: {
    resourceId: string;
    date: string;
    start?: string;
    rescheduleBookingId?: string;
  };
  BookingResult: {bookingId: string};
  MyBookings: undefined;
  BookingDetail: {bookingId: string};
};

export const bookingRoutes = <></>;
