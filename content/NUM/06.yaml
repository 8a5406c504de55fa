title: The LORD bless you and keep you
story: A holy camp
intro: Some people want to give God a special promise. And God has special words that he wants said over everyone.
talk: God gave the priests a blessing to say over his people. Whom would you like to bless tonight with the words “The LORD bless you, and keep you”?

speeches: |
  2 Speak to the | god | instructing
  23 Speak to Aaron | god | tenderly

scenes:
  - from: 1
    title: The Nazirite’s promise
    alt: A man with very long hair holds up his hand to say no to a basket of grapes and a cup of wine.
  - from: 13
    title: The promise is complete
    alt: The Nazirite, his head now shaved, brings a basket of bread, two lambs and a ram to the priest at the altar.
  - from: 22
    title: The blessing
    alt: Aaron lifts both hands over kneeling parents and children, and warm light shines on their faces.

echoes: |
  24 The LORD bless you
  26 give you peace

questions: |
  100 | 5 | What did a Nazirite let grow long? | His hair | His nails | His sleeves | His garden
  200 | 3 | Which fruit could a Nazirite not eat? | Grapes | Figs | Dates | Melons
  300 | 24 | Finish Aaron’s blessing. “The LORD bless you, and…” | Keep you | Teach you | Feed you | Send you
  400 | 26 | What is the last gift named in Aaron’s blessing? | Peace | Wisdom | Riches | Strength
  500 | 18 | When a Nazirite’s vow was over, what did he do with what he shaved off? | Put it on the fire | Buried it in the sand | Gave it to his mother | Threw it in a river

puzzleWords: |
  23 Aaron | The priest who was given the words of blessing
