title: The day the sun stood still
story: Joshua and the kings
intro: Israel has promised peace to Gibeon, even though the Gibeonites tricked them. Now that promise is about to be tested.
talk: Joshua marched all night to help people who had once tricked him. When is it hard to keep a promise?

speeches: |
  4 Come up | adoni-zedek | worried
  6 Don’t abandon | gibeonites | desperately
  8 Don’t fear | god | reassuring
  12 Sun, stand | joshua | calling to the sky
  17 The five | messenger-from-makkedah | out of breath
  18 Roll large | joshua | quickly
  22 Open the | joshua | sternly
  24 Come near | joshua
  25 Don’t be | joshua | encouraging them

scenes:
  - from: 1
    title: Five kings against Gibeon
    event: true
    alt: Five crowned kings point angrily at the city of Gibeon.
    picture: |
      hills sunset wide
      city 74 back
      king 8 angry size:1.1
      king 21 angry size:1.1 color:green
      king 34 angry size:1.1 color:blue
      king 47 angry size:1.1 color:orange
      adoni-zedek 61 pointing angry size:1.15 focus
      tent 87 size:0.3
  - from: 7
    title: Hailstones from the sky
    event: true
    alt: Amorite soldiers drop a shield and run as huge hailstones fall.
    picture: |
      road storm
      great-hailstones
      canaanite-soldier 20 running afraid focus
      canaanite-soldier 52 shielding
      canaanite-soldier 82 running afraid
      shield 38 y:99 size:0.8
  - from: 12
    title: Sun, stand still!
    event: true
    alt: Joshua lifts his arms between a huge blazing sun and the pale moon, both stopped in the sky.
    picture: |
      pasture noon
      halted-sun 27 y:21
      moon 83 y:18 size:1.3
      city 20 far size:0.8
      joshua 58 armored praising stern size:1.1 focus
      crowd 86 back soldiers few left looking-up amazed
  - from: 16
    title: The cave at Makkedah
    event: true
    alt: Five kings peer out of a dark cave as a soldier rolls a great stone toward its mouth.
    picture: |
      wilderness afternoon
      makkedah-cave 61 size:0.92 focus
      soldier 11 wrestling size:0.85
      rock 30 size:1.3 y:96
  - from: 28
    title: From city to city
    alt: Joshua’s soldiers bring a ladder to the walls of Lachish, with more cities on the hills beyond.
    picture: |
      hills noon wide
      city-wall 72 middle size:0.9
      ladder 56 rotate:14 y:86 focus
      city 18 far
      soldier 44 reaching
      crowd 20 soldiers few walking
      joshua 80 left armored pointing-up
  - from: 40
    title: Back to Gilgal
    event: true
    alt: A child runs to meet tired Joshua as he comes home to the tents and twelve stones of Gilgal.
    picture: |
      camp sunset close
      joshua 26 armored welcoming tired focus
      boy 72 left running joyful
      twelve-stones 66 back size:1.5
      shield 90

notes: |
  24 | violent | Joshua shows his captains that the five kings are beaten.
  26-28 | violent | The five kings are put to death, and the city of Makkedah falls.
  30 | violent | The city of Libnah falls.
  32 | violent | Lachish falls on the second day.
  35 | violent | Eglon falls that same day.
  37 | violent | Hebron and its towns fall.
  39-40 | violent | Debir falls, and Joshua conquers all the south.

echoes: |
  6 Help us
  9 all night
  12 Sun, stand still
  18 Roll large stones

questions: |
  100 | 12 | What did Joshua tell to stand still over Gibeon? | The sun | The wind | The river | The rain
  200 | 16 | Where did the Amorite kings hide after the battle at Gibeon? | In a cave | In a well | In a tower | In a forest
  300 | 11 | What fell from the sky as the Amorites fled from Gibeon? | Hailstones | Locusts | Burning coals | Thick ashes
  400 | 5 | How many Amorite kings joined together to attack Gibeon? | Five | Three | Seven | Twelve
  500 | 13 | In which book was Joshua’s long day at Gibeon said to be written? | The book of Jashar | The book of Enoch | The book of Nathan | The book of Gad

quotations: |
  12 Sun, stand still ... valley of Aijalon

puzzleWords: |
  12 Gibeon | The sun stood still over this city
  7 Gilgal | Joshua marched all night from this camp
