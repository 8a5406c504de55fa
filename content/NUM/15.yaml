title: A blue cord to remember
story: The rod that blossomed
intro: The people must wander for many years. Yet God’s very next words begin, “When you have come into the land.” His promise still stands.
talk: A blue cord on their clothes reminded the people of God. What do you wear or see each day that reminds you of him?

speeches: |
  2 Speak to the | god | promising
  18 Speak to the | god | teaching
  35 The man shall | god
  38 Speak to the | god | warmly

scenes:
  - from: 1
    title: Flour, oil and wine
    alt: An Israelite and a foreigner side by side bring a bowl of flour, a jar of oil and a jug of wine to an altar in a green land.
    picture: |
      valley morning
      altar 82 middle burning
      man 13 holding:oil happy
      stranger 38 offering holding:flour happy focus
      jug 64 size:1.3
      grapes 76 size:0.8
      cup 87 size:0.8
  - from: 17
    title: The first of the dough
    alt: A mother kneads dough while her daughter lifts her hands to God over the first big loaf.
    picture: |
      house-interior morning close
      woman 14 offering happy
      table 47 size:1.05
      dough 36 on:table size:1.2
      bread 56 on:table size:1.6 focus
      sparkles 56 y:58 size:0.5
      girl 83 left praising color:red
  - from: 32
    title: Sticks on the Sabbath
    alt: A man with a bundle of sticks is stopped by two neighbors while the rest of the camp is resting.
    picture: |
      wilderness noon
      camp 50 far size:1.4
      man 22 offering holding:firewood worried color:brown focus
      firewood 46 size:1.3
      man 68 left refusing
      elder 89 left amazed
  - from: 37
    title: Fringes with a cord of blue
    alt: A father shows his little boy a big cloak with tassels and bright blue cords on its corners.
    picture: |
      camp morning
      fringed-cloak 66 size:1.25 focus
      man 10 pointing happy
      boy 26 looking-up joyful y:97

notes: |
  35-36 | violent | The man is put to death for breaking the Sabbath.
  39 | sexual | The fringe will remind the people to keep God’s commandments and stay faithful to him.

echoes: |
  4 fine flour
  28 he shall be forgiven
  38 a cord of blue

questions: |
  100 | 38 | What color was the cord on the fringes of the Israelites’ clothes? | Blue | Red | Green | Black
  200 | 32 | What was a man found gathering on the Sabbath in the wilderness? | Sticks | Berries | Shells | Eggs
  300 | 40 | What were the fringes on their clothes to help the Israelites remember? | God’s commandments | The way to the well | Their tribe’s number | Their birthdays
  400 | 20 | What was Israel to offer from the first of its dough? | A cake | A crumb | Twelve rolls | A basketful
  500 | 27 | In Numbers, which animal did one person offer for a sin done by mistake? | A female goat | A young bull | A red heifer | A grown ram

puzzleWords: |
  41 Egypt | God brought his people out of this land
