naomi: Naomi | A widow from Bethlehem
ruth: Ruth | Naomi’s loyal daughter-in-law
orpah: Orpah | Naomi’s other daughter-in-law
women-of-bethlehem: Women of Bethlehem | Naomi’s old neighbors | together
boaz: Boaz | A kind landowner
reapers: Reapers | Workers in Boaz’s field | together
boaz-foreman: Foreman | In charge of Boaz’s reapers
near-kinsman: Kinsman | Naomi’s closest relative
people-at-bethlehem-gate: People at the gate | The elders and townspeople of Bethlehem | together
