title: The people forget
story: The first judges
intro: The tribes have settled down among neighbors who worship idols. A messenger is on his way with a question from God.
talk: A whole generation grew up without knowing what God had done. Which story about God do you want to be sure to tell your own children?

speeches: |
  1 I brought | angel-of-the-lord | sorrowful and stern
  20 Because this | god | gravely

scenes:
  - from: 1
    title: Tears at Bochim
    event: true
    alt: An angel speaks, and men, women and children burst into tears.
    picture: |
      valley cloudy
      glow 22
      angel-of-judges 22 speaking sad focus
      man 86 left weeping
      woman 66 left mourning
      boy 48 left weeping
      crowd 66 back families weeping left
  - from: 6
    title: A generation that did not know
    event: true
    alt: Young people bow to an idol while the scroll of the law lies forgotten by Joshua’s tomb.
    picture: |
      hills dusk
      tomb 22 back sealed
      idol 82 left size:1.8 focus
      man 54 youth bowing
      woman 30 youth praying
      scroll 10 rotate:20
  - from: 16
    title: Around and around
    alt: Arrows go around in a circle, from an idol to chains, to a prayer, to a rescuer’s trumpet.
    picture: |
      hills afternoon
      cycle-arrows 50 y:50 focus
      idol 50 y:35 size:0.85
      chains 80 flying y:52 size:1.5
      woman 50 praying y:91 size:0.75
      shofar 20 flying y:49 size:1.5

notes: |
  17 | sexual | Yet the people do not listen to their judges. They are unfaithful to God and bow down to idols.

echoes: |
  1 out of Egypt
  7 The people served the LORD
  16 The LORD raised up judges

questions: |
  100 | 4 | What did the people do when they heard God’s message at Bochim? | They wept | They laughed | They danced | They slept
  200 | 1 | Who came up from Gilgal to Bochim to speak to Israel? | The LORD’s angel | The king of Moab | The high priest | The prophet Balaam
  300 | 16 | After Joshua’s time, whom did God raise up to save Israel from raiders? | Judges | Kings | Giants | Scribes
  400 | 13 | Which false god did Israel serve, along with the Ashtaroth, after Joshua’s generation? | Baal | Dagon | Molech | Chemosh
  500 | 22 | Why did God leave some nations in the land after Joshua died? | To test Israel | To trade with Israel | To farm for Israel | To guard Israel

puzzleWords: |
  5 Bochim | The place where Israel wept
