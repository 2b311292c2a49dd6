/** Most teenagers' faces read as adult, so a moderator also sees those who pass but seem under this age. */
export const SECOND_LOOK_AGE = 23;
