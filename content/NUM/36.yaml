title: The five sisters keep their land
story: A land to share
intro: Zelophehad’s daughters have been promised their father’s land. Now their relatives come to Moses with one more question.
talk: Each tribe took care of its land to pass it on to its children. What has been passed down in our family that you want to keep?

speeches: |
  2 The LORD commanded | family-heads-of-gilead | concerned
  5 The tribe of | moses | wisely

scenes:
  - from: 1
    title: What about the land?
    event: true
    alt: A worried elder asks Moses about a field of wheat marked with boundary stones, while the five sisters listen.
    picture: |
      pasture afternoon wide
      mahlah 31 back size:1.6 y:70
      noah-daughter-of-zelophehad 41 back size:1.6 y:70
      hoglah 51 back size:1.6 y:70
      milcah-daughter-of-zelophehad 61 back adult size:1.6 y:70
      tirzah 71 back adult size:1.6 y:70
      field-plot 51 size:1.05 y:96 focus
      elder 12 pointing worried size:1.4
      question-bubble 16 y:35
      moses 89 left thinking size:1.4
  - from: 10
    title: Five weddings
    event: true
    alt: Five sisters with flowers dance at their wedding beside the Jordan, with the promised land across the water.
    picture: |
      river afternoon
      flower-garlands
      mahlah 12 dancing holding:flowers size:0.8
      noah-daughter-of-zelophehad 32 praising size:0.8
      hoglah 52 dancing holding:flowers size:0.8 focus
      milcah-daughter-of-zelophehad 71 adult left praising size:0.8
      tirzah 89 adult left dancing holding:flowers size:0.8

echoes: |
  5 speak what is right
  6 Let them be married
  13 by the Jordan

questions: |
  100 | 11 | What happened to Zelophehad’s five daughters at the end of Numbers? | They were married | They became queens | They sailed away | They got lost
  200 | 3 | What did the relatives of Zelophehad’s daughters fear their tribe would lose? | Its inheritance | Its flock of camels | Its silver trumpets | Its bright banner
  300 | 13 | Where was Israel camped at the very end of Numbers? | The plains of Moab | The foot of Sinai | The land of Goshen | The valley of Eshcol
  400 | 12 | In which tribe did Zelophehad’s daughters stay? | Manasseh | Ephraim | Benjamin | Judah
  500 | 11 | Which of these was one of Zelophehad’s daughters? | Hoglah | Serah | Achsah | Elisheba

puzzleWords: |
  11 Milcah | One of five sisters, whose name begins like “milk”
  13 Moab | Israel camped on its plains at the end of Numbers
