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
    alt: King Jabin leads a line of horses and chariots beside the waters of Merom.
    picture: |
      river morning
      iron-chariot-team 18 back size:0.7
      iron-chariot-team 50 back size:0.7 color:white
      iron-chariot-team 82 back size:0.7 color:black
      iron-chariot-team 50 jabin size:0.78 y:98 focus
  - from: 6
    title: The chariots burn
    event: true
    alt: Joshua watches as the empty chariots of Hazor go up in flames.
    picture: |
      valley dusk
      iron-chariot 62 size:1.15 focus
      fire 58 size:2.2 y:86
      iron-chariot 88 back
      fire 86 back size:2
      smoke 60 middle size:1.4 y:55
      joshua 15 armored stern holding:spear
  - from: 16
    title: Rest from war
    event: true
    alt: Below snowy Mount Hermon, Joshua rests with a lamb beside his cast-off helmet, as a dove flies by.
    picture: |
      pasture afternoon close
      snowy-hermon 54 far size:1.2
      joshua 24 sitting peaceful focus
      lamb 56 lying left size:1.2
      helmet 82 size:1.4 rotate:20
      dove 66 y:48 left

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
