title: The land has rest
story: Joshua and the kings
intro: The battles in the south are over. Far to the north, the king of Hazor begins to gather the biggest army yet.
talk: After a long, long time, the land had rest from war. Which people or places in the world shall we ask God to give peace tonight?

speeches: |
  6 Don’t be | god | steady and reassuring

scenes:
  - from: 1
    title: As many as the sand
    event: true
    alt: King Jabin gathers horses, chariots and a huge army beside the waters of Merom.
  - from: 6
    title: The chariots burn
    event: true
    alt: Joshua watches as the empty chariots of Hazor go up in flames.
  - from: 16
    title: Rest from war
    event: true
    alt: Below snowy Mount Hermon, Joshua sits with a lamb while a dove perches on his cast-off helmet.

notes: |
  11-12 | violent | Hazor and the cities that joined it are destroyed, with their people.
  14 | violent | Israel keeps the goods and animals of those cities, but their people do not survive.

echoes: |
  4 horses and chariots
  6 Don’t be afraid
  23 the land had rest

questions: |
  100 | 4 | Which animals came with the northern kings’ army to fight Joshua? | Horses | Elephants | Camels | Lions
  200 | 4 | The army that gathered against Joshua at Merom was as many as what? | The sand on the seashore | The leaves in a forest | The drops in a river | The bees in a hive
  300 | 9 | What did Joshua do with the chariots of the northern kings? | He burned them | He sold them | He rode them | He buried them
  400 | 1 | Who was the king of Hazor who gathered the northern kings against Joshua? | Jabin | Sihon | Balak | Eglon
  500 | 22 | After Joshua’s wars, in which three cities did some of the Anakim remain? | Gaza, Gath and Ashdod | Hebron, Debir and Anab | Tyre, Sidon and Dor | Hazor, Madon and Shimron

puzzleWords: |
  1 Hazor | King Jabin’s great northern city
  17 Hermon | A high mountain in the far north
