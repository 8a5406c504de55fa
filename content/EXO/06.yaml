title: I will bring you out
story: Let my people go
intro: Pharaoh has made the work harder, and the people blame Moses. Moses has asked God why, and now God answers.
talk: The people were too tired and sad to listen, but God still kept his promise. How can you cheer up someone who has stopped hoping?

speeches: |
  1 Now you shall | god | with strength
  2 I am | god | promising
  11 Go in, speak | god
  12 Behold, the children | moses | discouraged
  26 Bring out | god
  29 I am | god | firmly
  30 Behold, I am | moses | doubtfully

scenes:
  - from: 1
    title: God remembers his promise
    alt: Moses looks up into a great beam of light, in which a heavy chain snaps in two.
    picture: |
      egypt night
      light-beam 50
      snapped-chain 50 y:27 size:1.15 focus
      moses 50 looking-up amazed holding:staff size:0.9
      bricks 20
      bricks 82
  - from: 9
    title: Too tired to listen
    event: true
    alt: Moses holds out his hands, but the worn-out slaves sit slumped by their bricks with their backs to him.
    picture: |
      brickfield sunset
      moses 17 welcoming worried
      poor-man 50 sitting tired focus
      poor-woman 76 mourning sad
      servant 64 middle sitting tired
      bricks 92
  - from: 14
    title: The family of Moses and Aaron
    alt: Amram and Jochebed stand under a big family tree with little Aaron, Miriam and baby Moses.
    picture: |
      nile afternoon
      fruit-tree 50 size:1.2
      amram 22 happy speaking
      jochebed 58 left cradling focus
      aaron 40 child waving
      miriam 80 child left happy

echoes: |
  1 by a strong hand
  7 I will be your God
  20 Aaron and Moses

questions: |
  100 | 13 | Out of which land were Moses and Aaron told to bring Israel? | Egypt | Moab | Edom | Midian
  200 | 5 | What did God tell Moses he had heard from the Israelite slaves? | Their groaning | Their singing | Their laughing | Their trumpets
  300 | 16 | Who was the father of Gershon, Kohath and Merari? | Levi | Reuben | Simeon | Judah
  400 | 20 | What was the name of Moses’ mother? | Jochebed | Zipporah | Shiphrah | Asenath
  500 | 23 | What was the name of Aaron’s wife? | Elisheba | Keturah | Shelomith | Basemath

puzzleWords: |
  20 Amram | The father of Moses and Aaron
  4 Canaan | The land God promised to Abraham’s family
