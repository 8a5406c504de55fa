title: The day I broke the tablets
story: Remember and love
intro: The people might think that they are getting the land for being so good. Moses reminds them of a day they would rather forget.
talk: Moses prayed for forty days for people who had done wrong. Who could you pray for tonight, even if they have upset you?
speeches: |
  1-6 Hear, Israel ... | moses | frankly
  7-14 Remember, and ... | moses | sternly
  15-21 So I turned ... | moses | reliving it
  22-29 At Taberah ... | moses | pleading
scenes:
  - from: 1
    title: Walls up to the sky
    alt: Towering sons of Anak guard a high-walled city as a pillar of fire goes before little Israel.
    picture: |
      desert afternoon wide
      tower 88 middle size:1.5
      tower 58 middle size:1.5
      son-of-anak 62 left stern holding:spear size:1.1 focus
      son-of-anak 87 left stern color:olive size:1.1
      pillar-of-fire 32 middle
      crowd 13 few looking-up amazed size:0.85
  - from: 7
    title: Forty days on the mountain
    alt: High on the mountain under the stars, Moses kneels to receive two shining tablets from the fire.
    picture: |
      summit night starry close
      moses 26 kneeling amazed
      tablets 62 flying y:48 size:1.4 focus
      pillar-of-fire 82 middle
      glow 62 y:48
  - from: 15
    title: The calf and the broken stones
    alt: Moses throws down the tablets, and they shatter in front of the golden calf.
    picture: |
      mountain-foot sunset cloudy
      fire 50 back y:26 size:1.8
      moses 22 praising angry
      broken-tablets 46 size:1.3 y:96 focus
      golden-calf 78 left size:1.1 y:88
      crowd 52 back few afraid
  - from: 22
    title: They are your people
    alt: Moses lies with his face to the ground, praying for the camp below.
    picture: |
      summit dusk close
      moses 44 prostrate sad focus
      light-beam 56
      camp 74 far size:0.7
echoes: |
  1 up to the sky
  9 forty days and forty nights
  21 as fine as dust
  29 they are your people
questions: |
  100 | 16 | Moses reminded Israel that they had made an idol shaped like which animal? | A calf | A lion | A fish | An eagle
  200 | 17 | What did Moses say that he did with the two tablets when he saw the idol? | Broke them | Hid them | Buried them | Read them aloud
  300 | 10 | Moses said that the two stone tablets were written with what? | God’s finger | An iron pen | Aaron’s rod | A burning coal
  400 | 21 | Where did Moses say that he threw the dust of Israel’s idol? | Into the brook | Into the wind | Into a pit | Into the Red Sea
  500 | 20 | For which man, by name, did Moses say that he prayed after the sin at Horeb? | Aaron | Joshua | Hur | Korah
puzzleWords: |
  2 Anak | His sons were great and tall
  20 Aaron | Moses prayed for this brother
