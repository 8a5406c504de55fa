title: The red heifer
story: The long way around
intro: In the long wilderness years, many people die. God gives those who have cared for them a way to be made clean and come back to worship.
talk: God gave his people water to make them clean for a fresh start. When have you seen water used for blessing at church?

speeches: |
  2 This is the | god | instructing

scenes:
  - from: 1
    title: A red cow without a spot
    alt: Eleazar the priest leads a bright red cow out of the camp, past cedar wood, hyssop and scarlet yarn.
    picture: |
      wilderness morning
      camp 16 far
      cow 38 unspotted walking color:c23a28 size:1.2 focus
      eleazar 84 walking
      firewood 16 y:99
      hyssop 44 y:99 size:0.9
      yarn 64 color:scarlet y:99 size:0.8
  - from: 11
    title: Sprinkled clean
    alt: A man shakes drops of water from a leafy hyssop branch over a tent, its jars and a sad family.
    picture: |
      desert morning
      tent 70 middle size:0.8
      man 14 raising holding:hyssop color:white
      water-spray 52 y:46 size:1.3 focus
      jar 42
      girl 62 left kneeling sad
      woman 84 left kneeling sad

echoes: |
  2 a red heifer
  18 dip it in the water
  19 clean at evening

questions: |
  100 | 2 | What color was the heifer that Israel brought for the water of cleansing? | Red | White | Black | Gray
  200 | 17 | What was mixed with running water to make the water for cleansing? | Ashes | Honey | Milk | Sand
  300 | 18 | Which plant was dipped in the water of cleansing to sprinkle a tent? | Hyssop | Barley | Papyrus | Mint
  400 | 3 | To which priest was the heifer without spot given? | Eleazar | Ithamar | Phinehas | Nadab
  500 | 19 | On which days was an unclean person sprinkled with the water of cleansing? | The third and seventh | The first and eighth | The second and fifth | The fourth and sixth

puzzleWords: |
  3 Eleazar | The priest who was given the red heifer
