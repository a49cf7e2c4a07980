export const SAMPLE_EMAILS = [
  {
    hoursAgo: 150,
    subject: 'Paving schedule for Phase 1',
    sender: 'Flintline Paving <dispatch@flintline.example>',
    body: 'We have the surface course on Heron Drive, Alder Lane and Sedge Court booked for the last week of next month.\n\nAll curb and gutter repairs need seven days to cure before we arrive. Please tell us by the 15th if that date will slip.',
  },
  {
    hoursAgo: 75,
    subject: 'Drainage inspection at Heron Creek',
    sender: 'County Engineering <inspections@county.example>',
    body: 'We will inspect the storm drains and Detention Pond A next week.\n\nThe washout below headwall HW-1 must be repaired and every inlet protected before then. We cannot release building permits for Lots 54 to 70 until the drainage passes.',
  },
  {
    hoursAgo: 44,
    subject: 'Swale grades behind Lots 54 to 60',
    sender: 'Meridian Civil <design@meridiancivil.example>',
    body: 'Our survey shows the swale at 0.4% behind Lots 57 and 58, where the plan calls for 1%. That is why it holds water.\n\nLowering the east end by 5 inches will make it drain. No change to the plan is needed.',
  },
  {
    hoursAgo: 20,
    subject: 'Riprap delivery is two days late',
    sender: 'Bluestem Sitework <contractor@jobsite.example>',
    body: 'The quarry has pushed our 18 tons of riprap back by two days. We will place it at the pond outfall on the day it arrives, which is still ahead of the county inspection.',
  },
  {
    hoursAgo: 6,
    subject: 'Street sign proofs',
    sender: 'Waypost Signs <orders@waypost.example>',
    body: 'The proofs for the street name and stop signs are ready for your approval. The lead time is three weeks from the day you approve them.',
  },
];
