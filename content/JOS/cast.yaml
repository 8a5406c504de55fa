eastern-tribes: Eastern tribes | Reuben, Gad and half of Manasseh | together
achsah: Achsah | Caleb’s daughter, who asks for springs
