title: A star out of Jacob
story: Balaam and Balak
intro: Twice Balaam has opened his mouth, and twice a blessing has come out. King Balak is trying one last mountain.
talk: Balaam saw a star and a king who would come long afterward. Can you think of a King whose birth was shown by a star?

speeches: |
  3 Balaam the son | balaam | in wonder
  10 I called you | balak | furious
  12 Didn’t I also | balaam | calmly
  15 Balaam the son | balaam | gazing far away
  20 Amalek was | balaam | gravely
  21 Your dwelling | balaam
  23 Alas, who | balaam | sighing

scenes:
  - from: 1
    title: How lovely are your tents
    event: true
    alt: Balaam spreads his arms over Israel’s tents, which lie among cedars and gardens beside a river.
    picture: |
      valley morning
      tent-gardens
      balaam 24 welcoming joyful focus
  - from: 10
    title: The king is furious
    event: true
    alt: Furious King Balak points Balaam away, with the treasure chest shut behind him.
    picture: |
      summit storm close
      chest 13 closed size:0.95
      balak 38 pointing angry focus
      balaam 80 left shrugging calm
  - from: 15
    title: I see him, but not now
    event: true
    alt: Balaam points to one enormous, brilliant star rising over the sleeping camp.
    picture: |
      desert night
      star-of-jacob focus
      balaam 22 pointing-up amazed

echoes: |
  6 gardens by the riverside
  13 silver and gold
  17 A star will come

questions: |
  100 | 17 | What did Balaam say would come out of Jacob? | A star | A rainbow | A whale | A storm
  200 | 5 | Balaam looked at Israel’s camp and said, “How goodly are your…” what? | Tents | Horses | Ships | Towers
  300 | 10 | What did King Balak do when his anger burned against Balaam? | Struck his hands together | Threw down his crown | Tore his royal robe | Broke down the altars
  400 | 20 | Which people did Balaam call “the first of the nations”? | Amalek | Edom | Moab | Asshur
  500 | 24 | From which coast did Balaam say ships would come? | Kittim | Tarshish | Sidon | Ophir

quotations: |
  17 I see him, but not now ... out of Jacob
  10 I called you to curse my enemies ... three times

puzzleWords: |
  17 Jacob | Israel’s other name, in Balaam’s words about a star
