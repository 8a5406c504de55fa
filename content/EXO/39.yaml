title: The work is finished
story: Building the tabernacle
intro: Only the priests’ robes are left to make. Then everything must be carried to Moses. Will it be right?
talk: Moses looked at all the people’s work and blessed them. Whose good work could you notice and thank them for today?

speeches: |
  30 HOLY TO | narrator

scenes:
  - from: 1
    title: Threads of gold
    event: true
    alt: Bezalel beats gold flat on an anvil, and a girl draws out a long golden thread.
    picture: |
      camp sunset
      bezalel 16 striking happy holding:hammer
      anvil 42 size:1.4
      gold-bars on:anvil size:0.6
      gold-thread 62 y:68 focus
      girl 88 left reaching joyful size:1.2
  - from: 8
    title: Setting the jewels
    event: true
    alt: Oholiab sets the last jewel into the breastplate on his workbench, among balls of colored thread.
    picture: |
      tent-interior night close
      oholiab 20 offering happy holding:jewels
      table 66
      glow 66
      breastplate on:table size:1.8 focus
      yarn 54 y:99
      yarn 78 y:99
  - from: 22
    title: Sewing on the bells
    event: true
    alt: A woman kneels to sew a pomegranate on the blue robe hanging from a stand, while a child rings a bell.
    picture: |
      camp morning
      robe-stand 52 size:1.15 focus
      woman 18 kneeling happy holding:pomegranate
      girl 86 left dancing holding:bell size:1.15
  - from: 32
    title: Moses blesses the workers
    event: true
    alt: Moses lifts his hands to bless the workers, with the ark, lamp stand, table and folded curtains laid out before him.
    picture: |
      mountain-foot afternoon
      crowd 76 middle left happy
      moses 20 blessing joyful focus
      ark-of-covenant 46 size:0.75 y:96
      lampstand 72 size:0.7 y:98
      cloth 89 color:purple y:98
      showbread-table 44 back size:1.3

echoes: |
  10 four rows of stones
  26 a bell and a pomegranate
  43 Moses blessed them

questions: |
  100 | 43 | What did Moses do when he saw the people’s finished work for the tabernacle? | Blessed them | Scolded them | Hid from them | Made them start again
  200 | 26 | Which fruit shape hung between the bells on the high priest’s robe? | A pomegranate | An apple | A fig | A grape
  300 | 14 | What was engraved on the jewels of the finished breastplate? | The names of the tribes | The Ten Commandments | The days of creation | The plagues of Egypt
  400 | 3 | How did the workers get gold into the cloth of the ephod? | They cut it into wires | They ground it to dust | They melted it as paint | They sewed on coins
  500 | 10 | Which stones were in the first row of the breastplate? | Ruby, topaz and beryl | Jacinth, agate and amethyst | Chrysolite, onyx and jasper | Turquoise, sapphire and emerald

puzzleWords: |
  43 Moses | He looked over all the work and blessed the workers
