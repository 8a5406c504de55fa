title: Aaron’s rod blossoms
story: The rod that blossomed
intro: People are still arguing about who should be priest. God will settle it quietly, with twelve dry sticks.
talk: God made a dry stick burst into flower overnight. Where have you seen new life come from something that looked dead?

speeches: |
  2 Speak to the | god | calmly
  10 Put back | god
  12 Behold, we perish | israelites | frightened

scenes:
  - from: 1
    title: Twelve dry rods
    event: true
    alt: By lamplight Moses sets twelve bare wooden rods in a row before the ark.
    picture: |
      most-holy-place night
      ark-of-covenant 62 middle size:1.2 y:70
      moses 13 holding:lamp
      twelve-rods 63 focus
  - from: 8
    title: Buds, blossoms and almonds
    event: true
    alt: Aaron’s rod bursts with blossoms and ripe almonds, between joyful Moses and an amazed prince holding a bare stick.
    picture: |
      camp dawn
      almond-rod 50 size:1.25 focus
      moses 15 praising size:0.85
      elizur 90 left amazed holding:staff size:0.85

echoes: |
  2 twelve rods
  8 ripe almonds

questions: |
  100 | 8 | Whose rod burst into blossom overnight? | Aaron’s | Korah’s | Caleb’s | Joshua’s
  200 | 8 | What grew ripe on the rod that blossomed? | Almonds | Olives | Figs | Cherries
  300 | 2 | What was written on each of the twelve rods? | A man’s name | A commandment | A number | A blessing
  400 | 8 | For which tribe did the blossoming rod stand? | Levi | Judah | Reuben | Ephraim
  500 | 10 | What did God tell Moses to do with the rod that blossomed? | Put it back before the covenant | Plant it at the edge of the camp | Burn it on the bronze altar | Carry it ahead of the whole army

puzzleWords: |
  8 Levi | The tribe whose rod blossomed
