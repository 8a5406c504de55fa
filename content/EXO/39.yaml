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
  - from: 8
    title: Setting the jewels
    event: true
    alt: Oholiab sets the last jewel into the breastplate on his workbench, among balls of colored thread.
  - from: 22
    title: Sewing on the bells
    event: true
    alt: A woman kneels to sew bells on the blue robe hanging from a stand, while a child rings one.
  - from: 32
    title: Moses blesses the workers
    event: true
    alt: Moses lifts his hands to bless the workers, with the ark, lamp stand, table and folded curtains laid out before him.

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
