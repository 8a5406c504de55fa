title: Don’t look back
story: God’s promise to Abraham
intro: Abraham has begged God to spare Sodom if even ten good people live there. That evening, two angels reach the city gate, where Lot is sitting.
talk: When Lot was slow to leave, the angels took him by the hand. Who helps you walk away from something that is wrong?

speeches: |
  2 See now | lot | welcoming them
  2 No, but | angels-at-sodom | politely
  5 Where are | men-of-sodom | shouting
  7 Please, my | lot | pleading
  9 Stand back | men-of-sodom | roughly
  9 This one | men-of-sodom | sneering
  12 Do you have | angels-at-sodom | urgently
  14 Get up | lot | alarmed
  15 Get up | angels-at-sodom | hurrying him
  17 Escape for | angel-who-leads-lot | warning them
  18 Oh, not | lot | out of breath
  21 Behold, I | angel-who-leads-lot | kind but quick
  31 Our father | elder-daughter-of-lot
  34 Behold, I | elder-daughter-of-lot

scenes:
  - from: 1
    title: Two angels at the gate
    event: true
    alt: At evening, Lot bows low to welcome two angels at the gate of Sodom.
    picture: |
      city-gate dusk
      lot 20 bowing focus
      lantern 38
      angel 58 left blessing
      angel 82 left standing
  - from: 12
    title: Taken by the hand
    event: true
    alt: At dawn, two angels hurry Lot, his wife and his two daughters away from the city.
    picture: |
      road dawn wide
      city 18 back size:0.8 y:64
      lots-wife 8 walking worried size:1.1
      angel 42 running size:1.1 y:84
      lots-elder-daughter 24 running afraid size:1.1 y:96
      lots-younger-daughter 46 running afraid size:1.1 y:98
      lot 64 running afraid size:1.15 y:96 focus
      angel 86 pointing size:1.15
  - from: 23
    title: A pillar of salt
    alt: A white pillar of salt faces the smoke of the faraway city while Lot and his daughters hurry on.
    picture: |
      desert sunset
      city 14 far burning size:0.8
      smoke 8 far size:2.4
      smoke 20 far size:2
      lots-wife 40 left salt standing peaceful size:1.1 focus
      lots-younger-daughter 62 middle walking sad
      lots-elder-daughter 76 middle walking sad
      lot 90 middle walking sad
  - from: 30
    title: A cave in the mountain
    alt: Lot and his two daughters shelter with their bundles by a small fire at the mouth of a mountain cave.
    picture: |
      cave dusk
      lot 20 sitting sad focus
      campfire 46
      lots-younger-daughter 68 left sitting sad
      lots-elder-daughter 87 left thinking worried
      bundle 32 y:99

notes: |
  4-9 | sexual | A cruel crowd surrounds the house and wants to hurt Lot’s guests, and when Lot cannot stop them, they try to break down the door.
  31-36 | sexual | Afraid that their family will end, Lot’s daughters do something very wrong, and each of them has a baby.

echoes: |
  3 He made them a feast
  17 Don’t look behind you
  29 God remembered Abraham

questions: |
  100 | 26 | What did Lot’s wife become when she looked back? | A pillar of salt | A block of ice | An olive tree | A heap of sand
  200 | 1 | Who came to Lot at the gate of Sodom in the evening? | Two angels | Three kings | Ten shepherds | Four soldiers
  300 | 16 | What did Lot’s guests do when he was slow to leave Sodom? | Grabbed his hand | Left without him | Blew a trumpet | Put him on a camel
  400 | 14 | What did Lot’s sons-in-law think when he warned them to leave? | That he was joking | That he was dreaming | That he was sick | That he was right
  500 | 22 | What was the name of the little city to which Lot escaped? | Zoar | Admah | Gerar | Salem

quotations: |
  20 Oh let me escape there ... my soul will live

puzzleWords: |
  1 Sodom | The city from which angels rescued Lot
  22 Zoar | The little city where Lot was safe
