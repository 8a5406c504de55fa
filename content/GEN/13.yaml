title: You choose first
story: Babel and Abram’s call
intro: Abram and his nephew Lot come back from Egypt with a great many animals. Soon there is not enough grass to go around.
talk: Abram ended a quarrel by letting Lot choose first. When could you let someone else have the first pick?

speeches: |
  8 Please, let | abraham as Abram | making peace
  14 Now, lift | god | generously

scenes:
  - from: 1
    title: Too many sheep
    event: true
    alt: Two angry herdsmen argue in the middle of a field crammed with sheep, goats and cattle.
    picture: |
      pasture noon wide
      tent 10 far
      tent 90 far color:green
      cow 18 back count:3 spread:26
      ox 82 back left count:3 spread:26
      sheep 50 back count:8 spread:34
      sheep 14 middle count:4 spread:22
      goat 86 middle left count:4 spread:22
      shepherd 36 pointing angry size:1.5 y:92 focus
      shepherd 67 left refusing angry size:1.5 y:92
      sheep 15 y:97 size:1.3
      lamb 51 y:97 size:1.3
      sheep 86 left y:97 size:1.3
  - from: 8
    title: Left or right?
    event: true
    alt: Abram opens his arms at a fork in the road, and Lot points to the green river valley instead of the dry hills.
    picture: |
      desert
      jordan-plain-fork
      abraham 27 welcoming y:97 focus
      lot 66 pointing joyful y:97
  - from: 14
    title: As far as you can see
    event: true
    alt: Abram stands on a high rock in golden light, with hills and oak trees stretching away on every side.
    picture: |
      summit afternoon wide
      light 50
      oak 10 middle size:0.8
      oak 90 middle size:0.7
      rock 50 size:2.4
      abraham 49 praising y:72 size:1.3 focus
      sheep 18
      lamb 80 left

echoes: |
  5 flocks, herds, and tents
  8 we are relatives
  14 lift up your eyes

questions: |
  100 | 9-11 | When Abram and Lot divided the land, who got to choose first? | Lot | Abram | Sarai | Pharaoh
  200 | 7 | Who quarreled before Abram and Lot parted? | Their herdsmen | Their wives | Their cooks | Their children
  300 | 10 | What did Lot notice about the plain of the Jordan? | It was well-watered | It was full of gold | It had high walls | It had no people
  400 | 16 | After Lot left, God said that Abram’s offspring would be as hard to count as what? | The dust of the earth | The leaves of the trees | The drops of the rain | The fish of the sea
  500 | 18 | Where did Abram move his tent after Lot left him? | The oaks of Mamre | The oak of Moreh | The well of Beersheba | The valley of Gerar

quotations: |
  9 If you go to the left hand ... go to the right

puzzleWords: |
  11 Lot | Abram’s nephew, who chose first
  18 Hebron | The town by the oaks of Mamre
