title: A new leader for Israel
story: Moses says goodbye
intro: Moses is very old, and he will not be crossing the river. The people need a new leader, and a way to remember.
talk: Joshua had a big new job, and Moses told him that God would go with him. What new thing feels big to you, and what words would help?
speeches: |
  2 I am one hundred | moses | old but strong
  7 Be strong | moses | like a father
  10 At the end | moses | earnestly
  14 Behold, your days | god | gently
  16 Behold, you shall | god | with sorrow
  23 Be strong | god | giving courage
  26 Take this book | moses | gravely
scenes:
  - from: 1
    title: Moses calls Joshua
    event: true
    alt: In front of all Israel, old Moses blesses Joshua, who kneels before him.
    picture: |
      camp morning close
      crowd 50 back many happy
      moses 28 blessing happy
      joshua 66 left kneeling calm focus
      light-beam 66
  - from: 9
    title: Read it to the little ones
    event: true
    alt: Moses gives a great open scroll to a priest while children sit and listen.
    picture: |
      camp afternoon
      moses 16 reaching happy
      scroll 47 flying y:56 size:2.2 focus
      priest 78 left reaching happy
      girl 36 sitting amazed y:97
      boy 60 left sitting happy y:97
  - from: 14
    title: The cloud at the door
    event: true
    alt: Moses and Joshua stand before the Tent as the pillar of cloud towers over its door.
    picture: |
      tabernacle-court dusk
      pillar-of-cloud 50 middle focus
      glow 50
      moses 17 looking-up peaceful holding:staff
      joshua 83 left looking-up amazed
  - from: 24
    title: The book beside the ark
    event: true
    alt: A Levite kneels to set the finished scroll beside the golden ark as Moses watches.
    picture: |
      tent-interior afternoon
      ark-of-covenant 78 size:1.1
      scroll 56 size:1.5 focus
      levite 36 kneeling happy
      moses 11 calm
notes: |
  16 | sexual | God tells Moses that after he dies, the people will be unfaithful and follow other gods.
echoes: |
  6 Be strong and courageous
  12 the little ones
  23 I will be with you
questions: |
  100 | 7 | Whom did Moses call before all Israel, to lead the people into the land? | Joshua | Aaron | Joseph | Gideon
  200 | 15 | In what did the LORD appear at the Tent when Israel’s new leader was commissioned? | A pillar of cloud | A burning bush | A rainbow | A whirlwind
  300 | 19 | Near the end of Moses’ life, what did God tell him to write and put in the people’s mouths? | A song | A riddle | A letter | A proverb
  400 | 26 | Where were the Levites to put Moses’ finished book of the law? | By the side of the ark | Under the altar | On the golden table | In a clay jar
  500 | 10-11 | At which feast was the law to be read to all Israel every seven years? | Booths | Passover | Weeks | Trumpets
quotations: |
  2 I am one hundred twenty years old today
puzzleWords: |
  7 Joshua | Moses told him to be strong and courageous
