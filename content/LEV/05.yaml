title: Nobody too poor to be forgiven
story: Making things right
intro: What if someone is sorry but has no lamb to bring? God has thought of that too.
talk: God asks people to confess, which means saying out loud what they did wrong. Why is that hard, and how do you feel afterward?
speeches: |
  1-6 If anyone sins ... | god | seriously
  7-13 If he can’t afford ... | god | kindly
  15 If anyone commits | god | firmly
scenes:
  - from: 1
    title: Say what you did
    alt: Between the tents, a man kneels with bowed head and tells a listening priest what he has done.
    picture: |
      camp dusk close
      man 30 mourning sad focus
      priest 72 left seated peaceful
      lantern 51
  - from: 7
    title: Two doves, or a little flour
    alt: One poor man brings two doves, and a poorer widow holds out only a small bowl of flour.
    picture: |
      tabernacle-court noon
      poor-man 14 offering holding:dove+perched
      dove 30 perched
      widow 48 offering happy holding:flour focus
      priest 83 left welcoming happy
      light-beam 48
  - from: 14
    title: Pay it back, and more
    alt: A man brings a ram and silver to the priest, under a row of five coins with one more added.
    picture: |
      tabernacle-court afternoon
      added-fifth 50 y:20
      man 14 offering worried holding:coins
      priest 87 left offering holding:scales
      ram 50 size:1.25 y:96 focus
notes: |
  8-9 | violent | The priest offers the first bird at the altar as a sin offering.

echoes: |
  4 to do good
  7 two turtledoves
  16 he will be forgiven
questions: |
  100 | 7 | How many turtledoves did a person bring if he could not afford a lamb? | Two | Five | Seven | Ten
  200 | 5 | Before bringing a trespass offering, what was a guilty person to do about his sin? | Confess it | Hide it | Forget it | Write it down
  300 | 11 | What could someone bring as a sin offering if he was too poor even for birds? | Fine flour | Fresh water | Dry firewood | Goat’s milk
  400 | 15 | Which animal was brought by someone who had sinned regarding the LORD’s holy things? | A ram | A bull | A calf | A pigeon
  500 | 11 | Which two things were left off the poorest person’s sin offering? | Oil and frankincense | Salt and water | Wine and myrrh | Cinnamon and cassia
puzzleWords: |
  14 Moses | God told him how wrongs could be put right
