tribe-of-judah: Men of Judah | The great tribe of the south | together
adoni-bezek: Adoni-Bezek | A cruel Canaanite king
watchers-at-bethel: Scouts at Bethel | Lookouts from the house of Joseph | together
