title: Moses strikes the rock twice
story: The long way around
intro: Nearly forty years have passed, and Moses, Aaron and Miriam are very old. Once again the camp has no water.
talk: Even Moses lost his temper and did things his own way. What helps you stop and listen when you are angry?

speeches: |
  3 We wish | israelites | quarreling
  8 Take the rod | god | calmly
  10 Hear now | moses | losing his temper
  12 Because you didn’t | god | gravely
  14 Your brother | messengers-of-moses | politely
  18 You shall not | king-of-edom | threatening
  19 We will go | israelites | asking again
  20 You shall not | king-of-edom | arms folded
  24 Aaron shall be | god | gently

scenes:
  - from: 1
    title: No water at Kadesh
    event: true
    alt: Old Moses and Aaron mourn by a heap of stones with Miriam’s tambourine on it, as people bring empty water jars.
    picture: |
      wilderness noon drought
      crowd 82 back families several left balancing sad
      aaron 10 weeping
      moses 29 mourning focus
      stone-heap 60 size:0.7
      tambourine on:stone-heap size:1.5
      jar 86 size:1.1
  - from: 7
    title: The waters of Meribah
    event: true
    alt: An angry Moses swings his rod at the rock, and water pours out for a thirsty calf and a girl with a jar.
    picture: |
      desert noon
      meribah-rock 55 size:0.88 y:86 focus
      moses 14 striking holding:staff angry y:90
      calf 48 grazing y:97 size:0.8
      girl 86 left offering holding:jar joyful y:99 color:red
  - from: 14
    title: You shall not pass
    event: true
    alt: The king of Edom and his spearmen block the highway between red cliffs before two messengers.
    picture: |
      desert noon
      edom-cliffs
      crowd 74 middle soldiers several left holding:spear stern
      king-of-edom 62 left refusing size:1.05 focus
      man 10 worried holding:staff
      man 30 kneeling worried holding:letter
  - from: 22
    title: Goodbye to Aaron
    event: true
    alt: On a mountaintop at sunset, old Aaron sits in a plain tunic while Moses dresses Eleazar in the high priest’s robes.
    picture: |
      summit sunset
      aaron 17 linen sitting peaceful
      eleazar 52 vestments sad focus
      moses 80 left blessing sad

echoes: |
  8 speak to the rock
  16 he heard our voice
  17 Please let us pass

questions: |
  100 | 11 | At Kadesh, how many times did Moses strike the rock? | Twice | Once | Seven times | Ten times
  200 | 8 | What had God told Moses to do to the rock at Kadesh? | Speak to it | Roll it away | Dig under it | Pour oil on it
  300 | 21 | Which nation refused passage when Moses sent messengers from Kadesh? | Edom | Egypt | Midian | Ammon
  400 | 28 | Who was dressed in Aaron’s garments on the mountaintop? | Eleazar | Ithamar | Joshua | Phinehas
  500 | 29 | How many days did Israel weep for Aaron? | Thirty | Seven | Forty | Seventy

quotations: |
  10 Hear now, you rebels ... for you
  18 You shall not pass through me ... against you

puzzleWords: |
  1 Kadesh | The place where Miriam was buried
  18 Edom | The nation that said, “You shall not pass”
